import NeedsAttentionScreen from './NeedsAttentionScreen';

export default {
  NeedsAttention: { component: NeedsAttentionScreen, path: 'needs-attention' },
};
