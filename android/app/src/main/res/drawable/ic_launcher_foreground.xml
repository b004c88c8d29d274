<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.68"
        android:scaleY="0.68"
        android:translateX="20"
        android:translateY="20">
        <path
            android:pathData="M21 81A32 32 0 0 1 79 81"
            android:strokeColor="#F6BE62"
            android:strokeWidth="6"
            android:strokeLineCap="round" />
        <path
            android:pathData="M48 54L47 60M54 53L54 60"
            android:strokeColor="#FCFAF7"
            android:strokeWidth="2"
            android:strokeLineCap="round" />
        <path
            android:pathData="M76 27.5L69.5 31.5C70.5 45 63 55.5 50 55.5C42 55.5 36.5 52.5 32.5 48L19 42.5L26 41L21 35C33 39.5 45 39 51 29.5C52 27.5 52.5 26 53.5 24.5L48 19.5L55 20.5L53 15.5C56 18.5 59 19.5 62 20C65.5 20.6 68 23 69 26Z"
            android:fillColor="#FCFAF7"
            android:strokeColor="#FCFAF7"
            android:strokeWidth="1"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M58 39C57.5 46 51 49.5 44.5 48C41.5 47.3 39 45.5 37 43.5C45 44 52 42.5 58 39Z"
            android:fillColor="#EE7B64" />
        <path
            android:pathData="M61.3 27.5a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0Z"
            android:fillColor="#2D2A26" />
    </group>
</vector>
