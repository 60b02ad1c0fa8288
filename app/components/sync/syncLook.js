/** The icon, tone and words for how syncing stands. */
export function syncLook({ state, waiting, isOnline, fault }) {
    if (state === 'attention') {
        const message = fault ?? 'The server did not take some changes. Everything else goes on as usual.';
        return { icon: 'alert-circle', tone: 'danger', label: 'Needs attention', message };
    }
    if (!isOnline) {
        return {
            icon: 'cloud-offline',
            tone: 'warning',
            label: waiting ? `Offline, ${waiting} waiting` : 'Offline',
            message:
                'Carry on. Your work is stored on this phone and goes out by itself when you are back online.',
        };
    }
    return waiting
        ? {
              icon: 'cloud-upload',
              tone: 'brand',
              label: `${waiting} waiting`,
              message: 'Stored on this phone, and being sent now.',
          }
        : {
              icon: 'cloud-done',
              tone: 'success',
              label: 'Up to date',
              message: 'Your colleagues see everything that you have done.',
          };
}
