<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- assets/logo.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
    <group
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="28"
        android:translateY="26">
        <path
            android:fillColor="@color/icon_foreground"
            android:pathData="M3,39 c9,-1 14,-11 25,-12 c4,-0.4 5,-3 5,-8 a7,7 0 0 1 14,-0.5 c0,4 -3,6 -2,12 c1.5,9 -5,16 -16,16 C19,46.5 11,43 3,39 z" />
        <path
            android:fillColor="@color/icon_foreground"
            android:pathData="M45.5,15.5 C54,17 60,23 62,33 C58,25 53,21 45.5,20 z" />
        <path
            android:fillColor="@color/icon_foreground"
            android:pathData="M26,45 h2.2 v14 H26 z M33,45 h2.2 v14 H33 z" />
    </group>
</vector>
