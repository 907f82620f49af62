<resources>
    <string name="app_name" translatable="false">Hr Task Approval</string>
    <string name="share_label">Quick task</string>
    <string name="share_failed">Some of what you shared could not be read. Attach it from inside the app.</string>
</resources>
