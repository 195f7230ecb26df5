<resources>
    <color name="page">#121212</color>
    <color name="accent">#FFD700</color>
</resources>
