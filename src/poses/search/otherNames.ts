const WARRIOR = 'Warrior, Worrier, Virabhadrasana, Veerabhadrasana';

/** What else each pose is called, by its entry's id. Each word can be searched alone. */
export const OTHER_NAMES: Record<string, string> = {
  'easy-seat':
    'Easy Pose, Easy Sitting, Easy Seated, Simple Seat, Comfortable Seat, Cross-Legged, Crossed Legs, Meditation, Sukhasana',
  'cat-cow':
    'Cat-Cow, Cat, Cow, Tabletop, All Fours, Marjaryasana, Marjarasana, Bitilasana, Bidalasana, Chakravakasana',
  mountain: 'Equal Standing, Standing Prayer, Samasthiti, Pranamasana',
  'upward-salute':
    'Raised Arms, Raised Hands, Upward Hands, Arms Up, Arms Overhead, Extended Mountain, Palmtree, Volcano, Hasta Uttanasana, Talasana',
  'standing-forward-fold':
    'Standing Forward Bend, Forward Fold, Forward Bend, Toe Touch, Hand to Foot, Rag Doll, Pada Hastasana, Hasta Padasana',
  'half-lift':
    'Half Lift, Halfway Lift, Half Forward Fold, Half Forward Bend, Standing Half Forward Bend, Flat Back, Ardha Uttanasana',
  chair: 'Fierce, Awkward, Powerful, Lightning Bolt',
  goddess:
    'Goddess Squat, Horse, Horse Stance, Temple, Victory Squat, Sumo Squat, Fierce Angle, Deviasana, Rudrasana',
  'warrior-1': WARRIOR,
  'warrior-2': `${WARRIOR}, Warrior B, Virabhadrasana B`,
  'warrior-3': `${WARRIOR}, Warrior C, Flying Warrior, Aeroplane, Airplane, Balancing Stick, Virabhadrasana C, Tuladandasana, Dekasana`,
  'reverse-warrior':
    'Peaceful Warrior, Exalted Warrior, Sun Warrior, Shanti Virabhadrasana',
  'extended-side-angle': 'Side Angle, Lateral Angle, Parsvakonasana',
  triangle: 'Extended Triangle, Trikonasana',
  tree: 'Tree Balance, Vrikshasana',
  'half-moon': 'Balancing Half Moon',
  dancer: "Dancer's Pose, Dance, King Dancer, Lord of the Dance, Dancing Shiva",
  'low-lunge':
    'Lunge, Crescent Lunge, Crescent Moon, Kneeling Lunge, Equestrian, Ashwa Sanchalanasana',
  'downward-dog': 'Downward-Facing Dog, Down Dog, Inverted V, Adho Mukha, Parvatasana',
  plank:
    'High Plank, Full Plank, Front Plank, Straight-Arm Plank, Kumbhakasana, Santolanasana, Utthita Chaturanga Dandasana',
  'low-plank': 'Four-Limbed Staff, Push-Up, Press-Up, Chaturanga, Chaturangasana',
  'forearm-plank':
    'Elbow Plank, Plank on Elbows, Plank on Forearms, Dolphin Plank, Phalakasana II',
  'side-plank': 'Side Arm Balance, Sage Vasistha, Vashisthasana, Parsva Phalakasana',
  cobra: 'Baby Cobra, Snake, Serpent, Sarpasana',
  'upward-dog': 'Upward Dog, Upward-Facing Dog, Up Dog, Urdhva Mukha',
  bridge:
    'Half Bridge, Glute Bridge, Shoulder Bridge, Half Wheel, Setu Bandha, Setu Bandhasana, Kandharasana, Dvi Pada Pitham',
  boat: 'Full Boat, Half Boat, V-Sit, Paripurna Navasana, Ardha Navasana, Naukasana',
  staff: 'Seated Staff, Stick, Rod',
  'seated-forward-fold':
    'Seated Forward Bend, Sitting Forward Bend, West Stretch, Paschimottanasana',
  child: 'Child, Children, Extended Child, Resting Child, Shashankasana, Shishuasana',
  corpse:
    'Corpse, Final Rest, Final Resting, Final Relaxation, Relaxation, Dead Body, Dead Man, Lying Down, Shavasana, Mrtasana',
};
