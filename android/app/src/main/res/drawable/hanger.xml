<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon.svg, scaled to fit the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="25.2"
        android:translateY="26.4">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M45.5 39V34Q45.5 31 49 29Q53 27 53 23.5Q53 19 48 19Q43 19 43 24H38Q38 14 48 14Q58 14 58 23.5Q58 30 50.5 34V39L87 63Q92 67 89 72Q88 74 84 74H12Q8 74 7 72Q4 67 9 63ZM48 44L12 68H84Z" />
    </group>
</vector>
