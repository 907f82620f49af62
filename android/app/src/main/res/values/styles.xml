<resources>
    <!-- The launch screen is the window's background, with the icon on it from Android 12. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/primary</item>
        <!-- AppCompat's own drawable can crash a text field, and Paper draws its own outline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
