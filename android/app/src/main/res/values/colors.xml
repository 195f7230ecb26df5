<resources>
    <color name="page">#FFF176</color>
    <color name="accent">#000000</color>
</resources>
