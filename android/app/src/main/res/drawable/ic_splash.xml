<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/accent"
        android:pathData="M121.6,88h44.8a33.6,33.6 0 0 1 33.6,33.6v44.8a33.6,33.6 0 0 1 -33.6,33.6h-44.8a33.6,33.6 0 0 1 -33.6,-33.6v-44.8a33.6,33.6 0 0 1 33.6,-33.6Z" />
    <path
        android:fillColor="@color/brand"
        android:pathData="M125.26 171V117H145.41Q150.92 117 155.16 118.99Q159.4 120.99 161.79 124.79Q164.19 128.6 164.19 134.03Q164.19 139.4 161.76 143.2Q159.33 147.01 155.13 149.04Q150.92 151.07 145.41 151.07H135.12V171ZM135.12 142.37H145.56Q148.24 142.37 150.2 141.32Q152.15 140.27 153.24 138.38Q154.33 136.5 154.33 134.03Q154.33 131.5 153.24 129.65Q152.15 127.8 150.2 126.75Q148.24 125.7 145.56 125.7H135.12ZM119.46 139.9V135.48H168.54V139.9ZM119.46 132.58V128.09H168.54V132.58Z" />
</vector>
