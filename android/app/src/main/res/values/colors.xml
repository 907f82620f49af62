<resources>
    <color name="primary">#1A56B8</color>
    <color name="background">#FAFBFF</color>
    <color name="icon">#1A56B8</color>
</resources>
