<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
