<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:pathData="M12.5 0H27.5A12.5 12.5 0 0 1 40 12.5V27.5A12.5 12.5 0 0 1 27.5 40H12.5A12.5 12.5 0 0 1 0 27.5V12.5A12.5 12.5 0 0 1 12.5 0Z"
        android:fillColor="@color/mood_2" />
    <path
        android:pathData="M14.5 15v2.6M25.5 15v2.6M14 27.6q6-4.6 12 0"
        android:strokeColor="#231F1C"
        android:strokeLineCap="round"
        android:strokeWidth="2.3" />
</vector>
