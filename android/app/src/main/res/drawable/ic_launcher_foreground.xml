<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/brand"
        android:pathData="M41.51 72V36H54.94Q58.61 36 61.44 37.33Q64.27 38.66 65.86 41.19Q67.46 43.73 67.46 47.36Q67.46 50.93 65.84 53.47Q64.22 56.01 61.42 57.36Q58.61 58.71 54.94 58.71H48.08V72ZM48.08 52.91H55.04Q56.83 52.91 58.13 52.21Q59.44 51.51 60.16 50.26Q60.89 49 60.89 47.36Q60.89 45.66 60.16 44.43Q59.44 43.2 58.13 42.5Q56.83 41.8 55.04 41.8H48.08ZM37.64 51.27V48.32H70.36V51.27ZM37.64 46.39V43.39H70.36V46.39Z" />
</vector>
