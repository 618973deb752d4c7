<resources>
    <string name="app_name">Snellscope</string>
</resources>
