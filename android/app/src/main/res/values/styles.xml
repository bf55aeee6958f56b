<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date dialog, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Continues the launch screen until the first React render covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/brand</item>
        <item name="android:statusBarColor">@color/brand</item>
    </style>

</resources>
