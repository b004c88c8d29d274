<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:pathData="M17.5 0H22.5A17.5 17.5 0 0 1 40 17.5V22.5A17.5 17.5 0 0 1 22.5 40H17.5A17.5 17.5 0 0 1 0 22.5V17.5A17.5 17.5 0 0 1 17.5 0Z"
        android:fillColor="@color/mood_4" />
    <path
        android:pathData="M14.5 15v2.6M25.5 15v2.6M13.2 24.3q6.8 6.4 13.6 0"
        android:strokeColor="#231F1C"
        android:strokeLineCap="round"
        android:strokeWidth="2.3" />
</vector>
