<resources>
    <color name="canvas">#0F121C</color>
    <color name="brand">#A0A9FF</color>
</resources>
