<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M5.41 21.5V2.5H12.5Q14.44 2.5 15.93 3.2Q17.42 3.9 18.26 5.24Q19.1 6.58 19.1 8.49Q19.1 10.38 18.25 11.72Q17.39 13.06 15.91 13.77Q14.44 14.49 12.5 14.49H8.88V21.5ZM8.88 11.43H12.55Q13.49 11.43 14.18 11.06Q14.87 10.69 15.25 10.02Q15.63 9.36 15.63 8.49Q15.63 7.6 15.25 6.95Q14.87 6.3 14.18 5.93Q13.49 5.56 12.55 5.56H8.88ZM3.37 10.56V9H20.63V10.56ZM3.37 7.98V6.4H20.63V7.98Z" />
</vector>
