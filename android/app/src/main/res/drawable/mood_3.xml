<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:pathData="M15 0H25A15 15 0 0 1 40 15V25A15 15 0 0 1 25 40H15A15 15 0 0 1 0 25V15A15 15 0 0 1 15 0Z"
        android:fillColor="@color/mood_3" />
    <path
        android:pathData="M14.5 15v2.6M25.5 15v2.6M14 26h12"
        android:strokeColor="#231F1C"
        android:strokeLineCap="round"
        android:strokeWidth="2.3" />
</vector>
