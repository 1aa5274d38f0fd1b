export const systemSettings = {
  openSettings: async () =>
    window.alert(
      "On a phone this opens the system settings. In the preview, use the browser's site settings.",
    ),
};
