<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="136"
    android:viewportHeight="136">
    <group android:translateX="26" android:translateY="26">
        <path
            android:pathData="M17,38v8M28,28v28M39,45l9,12l19,-29"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
