<resources>
    <string name="app_name">Tallyho</string>
</resources>
