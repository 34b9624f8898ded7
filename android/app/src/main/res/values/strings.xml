<resources>
    <string name="app_name">Neon Sign Workshop</string>
</resources>
