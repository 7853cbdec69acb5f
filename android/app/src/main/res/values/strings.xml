<resources>
    <string name="app_name">Sowlight</string>
</resources>
