import type { ConceptQuestions } from './conceptTemplates';

export const LENS_QUESTIONS: ConceptQuestions = {
  halfCoveredLens: {
    question:
      'A lens forms a sharp image of a candle on a screen. What happens when you cover the top half of the lens?',
    answer: 'The whole image stays, but dimmer',
    explanation:
      'Every point of the candle sends light through every part of the lens. Half of that light still arrives.',
    misconceptions: {
      'The top half of the image goes':
        'The image does not pass through the lens like a slide. Draw several rays from one point of the candle.',
      'The bottom half of the image goes':
        'The image is inverted, but no part of the lens belongs to one part of it.',
      'The image goes, as a principal ray is blocked':
        'The principal rays are only the easiest to draw. Countless others meet at the same point.',
    },
  },
  removedLens: {
    question:
      'A lens forms an inverted image of a lamp on a screen. What is on the screen once the lens is taken away?',
    answer: 'An even glow, with no image',
    explanation:
      'Light from each point of the lamp now spreads over the whole screen. The lens was gathering it into one point.',
    misconceptions: {
      'The same image, upright':
        'An image does not travel from the lamp ready-made, for the lens to turn over.',
      'A smaller inverted image':
        'A lens does more than resize. Without it, nothing brings the rays from one point together.',
      'No light at all': 'The lamp shines on the screen with or without a lens.',
    },
  },
  movedScreen: {
    question:
      'An image is sharp on a screen. What do you see if only the screen is moved further from the lens?',
    answer: 'A blurred image',
    explanation:
      'The rays from each point cross at one distance only. Beyond it they spread into overlapping patches.',
    misconceptions: {
      'A larger image, just as sharp':
        'That works with a pinhole. A projector has to be refocused when its screen is moved.',
      'The same image, only dimmer':
        'The rays do not run parallel after the lens. Follow two of them past the point where they cross.',
      'A sharp image, the other way up':
        'Rays that have crossed keep spreading. They would need another lens to meet again.',
    },
  },
  removedScreen: {
    question: 'What happens to a real image when its screen is taken away?',
    answer: 'It stays where it was, in mid-air',
    explanation:
      'The rays still cross at the same points. An eye in their path sees the image hanging in the air.',
    misconceptions: {
      'It no longer exists':
        'A screen only scatters the light so that it can be seen from all sides. It does not make the rays meet.',
      'It becomes a virtual image':
        '“Virtual” means that the rays only seem to come from the image. These still pass through it.',
      'It moves on to the nearest wall':
        'The lens and the object fix the image distance. The wall gets only a blur.',
    },
  },
  magnifyingGlass: {
    question:
      'A stamp is 5 cm from a converging lens of focal length 10 cm. What is its image like?',
    answer: 'Virtual, upright and magnified',
    explanation:
      'Inside the focal length the lens is a magnifying glass. This image is 2 times as tall, on the stamp’s side of the lens.',
    misconceptions: {
      'Real, inverted and magnified':
        'A converging lens does not always make rays meet. From this close, they still spread after it.',
      'Virtual, upright and diminished': 'That is the image in a diverging lens.',
      'There is no image':
        'Rays that spread still seem to come from somewhere. Extend them backwards.',
    },
  },
  imageAtFocus: {
    question: 'When does a converging lens form its image at the focal point?',
    answer: 'When the object is very far away',
    explanation:
      'Rays from a distant point arrive parallel, and parallel rays meet one focal length from the lens.',
    misconceptions: {
      'Whenever the image is in focus':
        '“In focus” only means sharp. The image distance changes as the object moves.',
      'When the object is at the other focal point':
        'Those rays leave the lens parallel, and never meet.',
      'When the object is at twice the focal length':
        'That image is as far from the lens as the object is.',
    },
  },
  approachingObject: {
    question:
      'An object moves from 30 cm to 15 cm in front of a converging lens of focal length 10 cm. What does its image do?',
    answer: 'It moves away from the lens and grows',
    explanation:
      'The rays arrive spreading more, so they meet further on. The magnification rises from 0.5 to 2.',
    misconceptions: {
      'It moves towards the lens and grows':
        'It is a flat mirror whose image comes closer as you do. Rays that spread more need a longer distance to meet.',
      'It moves away from the lens and shrinks':
        'Distant things look smaller, but think of a projector: the further away its image, the larger it is.',
      'It stays at the focal point and grows': 'Only parallel rays meet at the focal point.',
    },
  },
  divergingImage: {
    question: 'What kind of image does a single diverging lens form of a candle?',
    answer: 'Always virtual, upright and diminished',
    explanation:
      'The lens spreads the rays further, so they seem to come from a small image between it and its focal point.',
    misconceptions: {
      'Virtual and magnified, as the rays spread out':
        'Rays that spread more seem to start nearer the lens, where the image is smaller.',
      'Real if the candle is beyond the focal point':
        'That rule is for a converging lens. These rays never meet.',
      'None, as the rays never meet':
        'Spectacles for short sight are diverging lenses, and you can see things through them. Extend the rays backwards.',
    },
  },
  lensUnderWater: {
    question:
      'A glass lens (n = 1.5) has a focal length of 10 cm in air. What happens to it under water?',
    answer: 'Its focal length gets longer',
    explanation:
      'The indices are closer, so each surface bends light less. The focal length becomes about 40 cm.',
    misconceptions: {
      'Its focal length stays the same':
        'The shape is the same, but bending depends on the index on both sides of each surface.',
      'Its focal length gets shorter':
        'The water’s index does not add to that of the glass. It is their ratio that bends light.',
      'It becomes a diverging lens': 'That would need a liquid with a higher index than the glass.',
    },
  },
  shortSight: {
    question:
      'A short-sighted eye looks at a distant tree. Where is the light focused, and which lens helps?',
    answer: 'In front of the retina; a diverging lens',
    explanation:
      'The eye is too powerful for its length. A lens of negative power moves the image back to the retina.',
    misconceptions: {
      'In front of the retina; a converging lens':
        'Poor sight does not always mean a weak eye. More power would move the image further forward.',
      'Behind the retina; a converging lens':
        'That describes long sight. Each condition is named after what the eye sees well.',
      'Behind the retina; a diverging lens':
        'A diverging lens moves the image backwards, which would make that worse.',
    },
  },
  accommodation: {
    question: 'How does your eye refocus from a distant hill to a book?',
    answer: 'Its lens becomes fatter',
    explanation:
      'The distance to the retina is fixed. Rays from a near object spread more, so the lens needs more power.',
    misconceptions: {
      'Its lens moves forwards':
        'That is how a camera focuses. The lens of a human eye hardly moves.',
      'Its lens becomes thinner':
        'Flatter surfaces bend light less, and rays from a near object need more bending.',
      'Its pupil opens wider': 'The pupil sets how much light enters, not where it is focused.',
    },
  },
  cornea: {
    question: 'Where is light bent most on its way into your eye?',
    answer: 'At the cornea',
    explanation:
      'The largest change of index is from the air to the cornea, the clear front of the eye. Water almost removes it, which is why you see a blur when you swim.',
    misconceptions: {
      'In the lens':
        'The lens lies between fluids of nearly its own index. It does the fine focusing.',
      'At the pupil': 'The pupil is only a hole in the iris.',
      'At the retina':
        'The retina is the screen. The light has been focused by the time it gets there.',
    },
  },
};
