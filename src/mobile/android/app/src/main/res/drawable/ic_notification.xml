<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="-9" android:translateY="-9">
        <path
            android:pathData="M17,38v8M28,28v28M39,45l9,12l19,-29"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
