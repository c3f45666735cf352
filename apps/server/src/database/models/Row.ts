import type {
  InferAttributes,
  InferCreationAttributes,
  Model,
} from 'sequelize';

/** The base of a model instance's interface. Constraints are declared in the migrations only. */
export type Row<Self extends Model> = Model<
  InferAttributes<Self>,
  InferCreationAttributes<Self>
>;
