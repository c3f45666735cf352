<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6.6,5H17.4M12,5V16.9M1.4,5a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0zM17.4,5a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0zM9.4,19.5a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0z"
        android:strokeWidth="2.4"
        android:strokeColor="#FFFFFF" />
</vector>
