const channel = new BroadcastChannel('field-service');

export const otherTabs = {
  tell: (topic, message) => channel.postMessage({ topic, message }),
  listen: (topic, handler) => {
    const hear = ({ data }) => data.topic === topic && handler(data.message);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
