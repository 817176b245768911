<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="capture"
        android:shortcutLongLabel="@string/capture_long"
        android:shortcutShortLabel="@string/capture_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="voicedodiary://capture"
            android:targetClass="com.voicedodiary.ShortcutActivity"
            android:targetPackage="com.voicedodiary.app" />
    </shortcut>
</shortcuts>
