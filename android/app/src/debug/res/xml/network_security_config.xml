<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build reaches Metro and the demo over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
