/** Returns the settings of a phone in the seeded sphere that has granted every permission. */
export function getDeviceDefaults() {
  return {
    permissions: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
    },
    permissionPromptAnswer: 'granted',
    position: { lat: 42.5, lng: -92.44 },
    uses24HourClock: false,
    hasCamera: true,
    hasMapsKey: true,
    // The scanner reads and removes the first of these, as if the camera were pointed at it.
    barcodes: [],
  };
}
