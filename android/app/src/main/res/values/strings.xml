<resources>
    <string name="app_name">Sukun</string>
</resources>
