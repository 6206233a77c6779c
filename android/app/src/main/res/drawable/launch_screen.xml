<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item>
        <bitmap android:src="@drawable/launch_figure" android:gravity="center" android:tint="@color/primary" />
    </item>
</layer-list>
