import { isDelivered } from '../../fakes/app/phoneStore';
import { getPhoneControls, resumeApp } from './appFrame';
import { Panel } from './Panel';
import { usePreview } from './PreviewContext';
import { RadioGroup } from './RadioGroup';
import { useClocks } from './useClocks';

export function NotificationPanel() {
  const { phone, setPhone } = usePreview();
  const { deviceTimeMs, formatTime } = useClocks();
  return (
    <Panel title="Notifications">
      <RadioGroup
        label="Permission"
        options={{ Allowed: 'granted', Ask: 'undetermined', Denied: 'denied' }}
        value={phone.notificationPermission}
        onChange={notificationPermission => {
          setPhone({ notificationPermission });
          resumeApp();
        }}
      />
      {phone.notifications.length === 0 && (
        <p>Nothing is delivered or scheduled.</p>
      )}
      {phone.notifications.toReversed().map(notification => (
        <button
          className="item"
          disabled={!isDelivered(notification, deviceTimeMs)}
          key={notification.id}
          onClick={() => {
            getPhoneControls()?.openLink(notification.url);
            setPhone({
              notifications: phone.notifications.filter(
                other => other !== notification,
              ),
            });
          }}
        >
          <strong>{notification.title}</strong>
          {notification.body}
          {notification.triggerTimeMs !== null && (
            <small>
              Scheduled for{' '}
              {formatTime(notification.triggerTimeMs, { dateStyle: 'medium' })}
            </small>
          )}
        </button>
      ))}
    </Panel>
  );
}
