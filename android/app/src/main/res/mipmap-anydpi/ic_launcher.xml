<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon" />
    <foreground android:drawable="@drawable/icon_figure" />
    <monochrome android:drawable="@drawable/icon_figure" />
</adaptive-icon>
