<resources>
    <string name="app_name">Voice Do Diary</string>
    <string name="capture_short">Capture</string>
    <string name="capture_long">Capture a thought</string>
</resources>
