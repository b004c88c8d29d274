<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:pathData="M10 0H30A10 10 0 0 1 40 10V30A10 10 0 0 1 30 40H10A10 10 0 0 1 0 30V10A10 10 0 0 1 10 0Z"
        android:fillColor="@color/mood_1" />
    <path
        android:pathData="M11.2 17l5-1.8M28.8 17l-5-1.8M13 29.2q7-7.8 14 0"
        android:strokeColor="#231F1C"
        android:strokeLineCap="round"
        android:strokeWidth="2.3" />
</vector>
