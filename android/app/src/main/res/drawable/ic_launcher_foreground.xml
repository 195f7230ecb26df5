<!-- src/assets/mark.svg, without its tile, inside the adaptive safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M66 30.6A25 25 0 1 0 66 65.4"
            android:strokeColor="#FFD700"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="10" />
        <path
            android:pathData="M38 48h10l5-8.5 7 17 5-8.5h13"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
