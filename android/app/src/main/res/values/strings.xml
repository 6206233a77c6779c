<resources>
    <string name="app_name">Plumbline</string>
</resources>
