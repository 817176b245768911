<resources>
    <color name="canvas">#FFFFFF</color>
    <color name="brand">#4350D8</color>
    <color name="logo">#4350D8</color>
</resources>
