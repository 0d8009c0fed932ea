<resources>
    <string name="app_name">School Safety</string>
</resources>
