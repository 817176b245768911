<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="252"
    android:viewportHeight="252">
    <group android:translateX="84" android:translateY="84">
        <path
            android:fillColor="@color/logo"
            android:pathData="M20,0h44a20,20 0,0 1,20 20v44a20,20 0,0 1,-20 20h-44a20,20 0,0 1,-20 -20v-44a20,20 0,0 1,20 -20z" />
        <path
            android:pathData="M17,38v8M28,28v28M39,45l9,12l19,-29"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
