<!-- src/assets/mark.svg, as the icon on Android 7. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group android:translateX="4" android:translateY="4">
        <path
            android:fillColor="#000000"
            android:pathData="M25 0h46a25 25 0 0 1 25 25v46a25 25 0 0 1 -25 25H25A25 25 0 0 1 0 71V25A25 25 0 0 1 25 0z" />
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
