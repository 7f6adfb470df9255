export const notices = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{unreadCount}} unread',
  new: 'New',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Assignments, reminders and changes to orders will appear here.',
};
