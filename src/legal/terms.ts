export const TERMS = [
  {
    heading: 'What Plumbline is',
    paragraphs: [
      'Plumbline is an aid to your own yoga practice. It estimates the position of your body from the camera, suggests adjustments and times your holds. You may use it for your personal practice, and by using it you agree to these terms.',
      "It isn't a medical device, and it doesn't replace a physician or a teacher. One camera can't see everything, so a cue or a score can be wrong.",
    ],
  },
  {
    heading: 'Your safety',
    paragraphs: [
      "You practise at your own risk. Follow the safety notice, clear the space around you, and stand the phone where it can't fall or trip you.",
    ],
  },
  {
    heading: 'The camera',
    paragraphs: [
      'The camera is on only while you set up or practise. Each picture is examined in memory on this phone and then discarded. No picture, video or record of your movements is ever stored or sent. The tilt of the phone is read only to help you stand it up.',
    ],
  },
  {
    heading: 'What is kept, and where',
    paragraphs: [
      'Plumbline keeps your sessions, your settings and your history: when you practised, which poses, for how long and with what score, whether each was in its gentle form, the cue to work on, and your longest hold in a balance. It keeps no position or angle of any joint.',
      "They stay in the app's own storage on this phone, and are left out of cloud backups. There is no account, tracking or advertising, and the app never uses the internet. Nobody else has a copy, so nobody can restore one for you.",
      "Cues are read aloud by your phone's speech engine. It is given the cues and pose names, and nothing that you typed.",
    ],
  },
  {
    heading: 'How to remove it',
    paragraphs: [
      'In History, swipe a practice to delete it, or choose Clear all, which also erases any history or damaged session that was set aside. To delete a session, open it and choose Edit. Uninstalling Plumbline removes everything.',
    ],
  },
  {
    heading: 'No warranty',
    paragraphs: [
      'Plumbline is provided as it is. As far as the law allows, its makers give no warranty and accept no liability for injury or loss that comes of using it. Nothing here limits rights that the law gives you.',
    ],
  },
];
