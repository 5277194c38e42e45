<resources>
    <string name="app_name">AlCorriente</string>
</resources>
