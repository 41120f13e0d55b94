<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/surface</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowLightStatusBar">true</item>
        <!-- Text fields draw their own border, and AppCompat's underline drawable can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/surface</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/accent</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowLightStatusBar">true</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
