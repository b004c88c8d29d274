<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:pathData="M20 0H20A20 20 0 0 1 40 20V20A20 20 0 0 1 20 40H20A20 20 0 0 1 0 20V20A20 20 0 0 1 20 0Z"
        android:fillColor="@color/mood_5" />
    <path
        android:pathData="M11 17.3q3.3-4.6 6.6 0M22.4 17.3q3.3-4.6 6.6 0"
        android:strokeColor="#231F1C"
        android:strokeLineCap="round"
        android:strokeWidth="2.3" />
    <path
        android:pathData="M11.5 22h17c-1 5-4.3 8-8.5 8s-7.5-3-8.5-8z"
        android:fillColor="#231F1C" />
</vector>
