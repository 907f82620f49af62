<resources>
    <color name="primary">#A6C8FF</color>
    <color name="background">#14171E</color>
</resources>
