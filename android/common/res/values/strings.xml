<resources>
    <string name="app_name">Tautline</string>
</resources>
