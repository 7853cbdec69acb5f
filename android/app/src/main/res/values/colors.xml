<resources>
    <color name="launch_background">#05261F</color>
    <color name="accent">#0B7285</color>
</resources>
