<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/accent"
        android:pathData="M15.2,2h17.6a13.2,13.2 0 0 1 13.2,13.2v17.6a13.2,13.2 0 0 1 -13.2,13.2h-17.6a13.2,13.2 0 0 1 -13.2,-13.2v-17.6a13.2,13.2 0 0 1 13.2,-13.2Z" />
    <path
        android:fillColor="@color/brand"
        android:pathData="M16.37 35V13H24.58Q26.82 13 28.55 13.81Q30.28 14.62 31.25 16.17Q32.22 17.72 32.22 19.94Q32.22 22.12 31.23 23.68Q30.25 25.23 28.53 26.05Q26.82 26.88 24.58 26.88H20.38V35ZM20.38 23.34H24.63Q25.73 23.34 26.52 22.91Q27.32 22.48 27.77 21.71Q28.21 20.94 28.21 19.94Q28.21 18.91 27.77 18.15Q27.32 17.4 26.52 16.97Q25.73 16.54 24.63 16.54H20.38ZM14 22.33V20.53H34V22.33ZM14 19.35V17.52H34V19.35Z" />
</vector>
