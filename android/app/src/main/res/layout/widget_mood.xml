<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
            android:id="@+id/face"
            android:layout_width="44dp"
            android:layout_height="44dp"
            android:layout_marginEnd="10dp"
            android:importantForAccessibility="no"
            android:visibility="gone" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">

            <TextView
                android:id="@+id/title"
                style="@style/WidgetText.Headline"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:text="@string/widget_mood_name" />

            <TextView
                android:id="@+id/detail"
                style="@style/WidgetText.Detail"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <ImageButton
            android:id="@+id/mood_1"
            style="@style/WidgetMoodButton"
            android:scaleType="fitCenter"
            android:src="@drawable/mood_1" />

        <ImageButton
            android:id="@+id/mood_2"
            style="@style/WidgetMoodButton"
            android:scaleType="fitCenter"
            android:src="@drawable/mood_2" />

        <ImageButton
            android:id="@+id/mood_3"
            style="@style/WidgetMoodButton"
            android:scaleType="fitCenter"
            android:src="@drawable/mood_3" />

        <ImageButton
            android:id="@+id/mood_4"
            style="@style/WidgetMoodButton"
            android:scaleType="fitCenter"
            android:src="@drawable/mood_4" />

        <ImageButton
            android:id="@+id/mood_5"
            style="@style/WidgetMoodButton"
            android:scaleType="fitCenter"
            android:src="@drawable/mood_5" />
    </LinearLayout>
</LinearLayout>
