<resources>
    <string name="app_name">Al Corriente</string>
</resources>
