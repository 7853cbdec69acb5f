<resources>
    <color name="accent">#20C997</color>
</resources>
