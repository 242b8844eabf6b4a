<resources>
    <string name="app_name">Accessibility Audit</string>
</resources>
