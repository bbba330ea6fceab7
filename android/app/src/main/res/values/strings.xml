<resources>
    <string name="app_name">Kaha</string>
</resources>
