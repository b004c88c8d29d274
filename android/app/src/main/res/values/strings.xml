<resources>
    <string name="app_name">Evenlark</string>
</resources>
