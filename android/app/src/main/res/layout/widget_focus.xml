<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <TextView
        android:id="@+id/label"
        style="@style/WidgetText.Label"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:text="@string/widget_focus_name" />

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Headline"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="20sp"
        android:autoSizeMinTextSize="13sp"
        android:autoSizeTextType="uniform"
        android:gravity="center_vertical"
        android:maxLines="4"
        android:text="@string/widget_focus_description" />

    <TextView
        android:id="@+id/detail"
        style="@style/WidgetText.Detail"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content" />

    <TextView
        android:id="@+id/overdue"
        style="@style/WidgetText.Detail"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:textColor="@color/danger"
        android:visibility="gone" />
</LinearLayout>
